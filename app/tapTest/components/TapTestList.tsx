import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useConfirm } from '@/components/overlay/useConfirm';
import { Section } from '@/components/Section';
import { colors } from '@/constants/colors';
import { useActions } from '@/contexts/StoreContext';
import { formatShortDate } from '@/domain/dates';
import type { TapTest } from '@/domain/schemas';
import type { StringLife } from '@/domain/stringLives';
import { describeTapTest, describeTestTiming } from '@/domain/tapTests';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useLogbook';

export function TapTestList({
  life: { entries, restring, replacedOn },
}: {
  life: StringLife<TapTest>;
}) {
  const { deleteTapTest } = useActions();
  const askConfirmation = useConfirm();
  const today = useToday();
  const [reference] = entries;
  if (!reference) return null;

  async function confirmDelete(tapTest: TapTest) {
    const isConfirmed = await askConfirmation({
      title: 'Delete this test?',
      message:
        tapTest === reference && entries.length > 1
          ? 'It is the first test of these strings. The next one takes its place, and the other results change.'
          : 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteTapTest(tapTest.id);
  }

  return (
    <Section
      title={replacedOn ? `Strings until ${formatShortDate(replacedOn, today)}` : 'Current strings'}
    >
      <ListCard>
        {[...entries].reverse().map((tapTest) => {
          const date = formatShortDate(tapTest.date, today);
          const result = describeTapTest(tapTest, reference);
          return (
            <ListRow
              key={tapTest.id}
              title={joinDetails(result, `${Math.round(tapTest.frequencyHz)} Hz`)}
              subtitle={joinDetails(date, describeTestTiming(tapTest.date, restring))}
              accessory={
                <IconButton
                  icon="trash-outline"
                  label={`Delete test of ${date}, ${result}`}
                  color={colors.textMuted}
                  onPress={() => confirmDelete(tapTest)}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
