import { useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { Fill, Row } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { useServices } from '@/contexts/ServicesContext';
import { addCalendarMonths, formatMonth, getMonth } from '@/domain/dates';
import { buildMonthlyReport, findFirstMonth } from '@/domain/statistics/monthlyReport';
import { buildReportText } from '@/domain/statistics/reportText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLogbook, useToday } from '@/hooks/useLogbook';

import { MonthTotalsCard } from './components/MonthTotalsCard';
import { RacketMonthCard } from './components/RacketMonthCard';

export function MonthlyReportScreen() {
  const { share } = useServices();
  const logbook = useLogbook();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const firstMonth = useMemo(() => findFirstMonth(logbook, today), [logbook, today]);
  const report = useMemo(() => buildMonthlyReport(logbook, month), [logbook, month]);
  const sharing = useAsyncAction(() =>
    share.shareText(buildReportText(report, logbook.settings.unit)),
  );
  const isEmpty = report.rackets.length === 0;

  const header = (
    <StackHeader title="Monthly report">
      <IconButton
        icon="share-outline"
        label="Share report"
        isDisabled={isEmpty}
        onPress={sharing.runAction}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isFilled
          isDisabled={month <= firstMonth}
          onPress={() => setMonth(addCalendarMonths(month, -1))}
        />
        <Fill>
          <AppText
            variant="subtitle"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.2}
            isCentered
          >
            {formatMonth(month, 'full')}
          </AppText>
        </Fill>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isFilled
          isDisabled={month >= getMonth(today)}
          onPress={() => setMonth(addCalendarMonths(month, 1))}
        />
      </Row>
      {sharing.hasFailed && <Notice isError message="Sharing did not open. Try again." />}
      {isEmpty ? (
        <StatusMessage
          icon="calendar-outline"
          title={`Nothing logged in ${formatMonth(month, 'name')}`}
          message="Matches, practice and restrings add up here as you log them."
        />
      ) : (
        <>
          <MonthTotalsCard report={report} />
          <Section title="By racket">
            {report.rackets.map((totals) => (
              <RacketMonthCard
                key={totals.racket.id}
                totals={totals}
                isMonthOver={month < getMonth(today)}
              />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
