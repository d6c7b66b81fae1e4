const PALETTES = [
  { court: '#2E6B4F', frame: '#17191C', strings: '#F2EFD8' },
  { court: '#B4552F', frame: '#F4F4F4', strings: '#22252A' },
  { court: '#2B5C9C', frame: '#E2483D', strings: '#F7E05A' },
] as const;

/** An SVG close-up of a string bed, which stands in for a photo. */
export function drawSamplePhoto(variant: number): Uint8Array {
  const { court, frame, strings } = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const head = 'cx="300" cy="400" rx="250" ry="330"';
  return new TextEncoder().encode(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <pattern id="strings" width="36" height="36" patternUnits="userSpaceOnUse">
      <path d="M18 0V36M0 18H36" stroke="${strings}" stroke-width="4"/>
    </pattern>
    <rect width="600" height="800" fill="${court}"/>
    <g transform="rotate(${20 + 25 * variant} 300 400)">
      <path d="M190 700L300 950L410 700" fill="none" stroke="${frame}" stroke-width="30"/>
      <ellipse ${head} fill="url(#strings)" stroke="${frame}" stroke-width="30"/>
    </g>
  </svg>`);
}
