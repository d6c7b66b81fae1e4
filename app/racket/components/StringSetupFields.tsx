import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { TensionField } from '@/components/form/TensionField';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Pair } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { SETUP_FIELDS, type SetupValues } from '@/domain/forms/stringingFields';
import { joinDetails } from '@/domain/text';
import type { FieldBinding } from '@/hooks/useForm';
import { useUnit } from '@/hooks/useLogbook';

import { SuggestingField } from './SuggestingField';

interface Props {
  form: { values: SetupValues; bindField(name: keyof SetupValues): FieldBinding<string> };
}

/** The optional fields of a stringing, collapsed until the player opens them or one has an error. */
export function StringSetupFields({ form: { values, bindField } }: Props) {
  const { system } = useServices();
  const unit = useUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && SETUP_FIELDS.some((name) => bindField(name).error)) setIsExpanded(true);

  const summary = joinDetails(
    values.stringName,
    values.crossStringName,
    values.crossTension && `crosses at ${values.crossTension} ${unit}`,
  );
  return (
    <>
      <ListCard>
        <Touchable
          label="More details"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <ListRow
            icon="options-outline"
            title="More details"
            subtitle={summary || 'String, gauge, crosses, cost, stringer'}
            accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
          />
        </Touchable>
      </ListCard>
      {isExpanded && (
        <>
          <SuggestingField
            label="String name"
            kind="string"
            placeholder="Optional"
            {...bindField('stringName')}
          />
          <Pair>
            <TextField label="Gauge" placeholder="Optional" {...bindField('gauge')} />
            <TextField
              label="Cost"
              placeholder="Optional"
              inputMode="decimal"
              suffix={system.getCurrencyCode() ?? undefined}
              {...bindField('cost')}
            />
          </Pair>
          <SuggestingField
            label="Stringer"
            kind="stringer"
            placeholder="Optional"
            {...bindField('stringer')}
          />
          <Section title="If the crosses differ" />
          <SuggestingField
            label="Crosses string"
            kind="string"
            placeholder="Same as the mains"
            {...bindField('crossStringName')}
          />
          <Pair>
            <TensionField
              label="Crosses tension"
              placeholder="Same"
              {...bindField('crossTension')}
            />
            <TextField label="Crosses gauge" placeholder="Optional" {...bindField('crossGauge')} />
          </Pair>
        </>
      )}
    </>
  );
}
