import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/app/App';

import { createDevServices } from './createDevServices';
import { readDevOptions } from './devOptions';

const servicesPromise = createDevServices(readDevOptions());

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
