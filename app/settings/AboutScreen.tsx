import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';

const TOPICS = {
  'The estimate':
    'Strings drop fast at first, then lose a little with every set. Tautline blends that curve (60%) with the tension you felt (40%). It is a guide for comparing your own strings, not a machine reading.',
  'Matches left':
    'Two limits count down: the number of matches you set for the racket, and its minimum tension. The nearer one applies. The date comes from how often you played in the last 8 weeks.',
  'The tap test':
    'Looser strings ring lower. Your first test on a set of strings is the reference, and later tests show the change in percent. They never alter the estimate.',
  'Your privacy':
    'There is no account and no server. Your log leaves the phone only when you share it, and sound is never stored. On an iPhone, the phone’s own backup includes your photos but not your log, so make a Tautline backup before you change phones.',
};

export function AboutScreen() {
  return (
    <Screen header={<StackHeader title="How Tautline works" />}>
      {Object.entries(TOPICS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Card>
            <AppText>{text}</AppText>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
