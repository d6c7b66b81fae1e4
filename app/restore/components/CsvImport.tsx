import { useState } from 'react';

import { parseLogCsv } from '@/domain/csv/parseLogCsv';
import type { ParsedLog } from '@/domain/csv/types';
import type { CsvAnswers } from '@/domain/forms/importForm';
import { useLogbook, useToday } from '@/hooks/useLogbook';

import { CsvPreview } from './CsvPreview';
import { CsvQuestions } from './CsvQuestions';

interface Props {
  text: string;
  /** The result of parsing `text` without any answers. */
  initialLog: ParsedLog;
  onDone(message: string): void;
  onChooseFile(): void;
}

/** Asks what the file leaves open, then previews the import. */
export function CsvImport({ text, initialLog, ...previewProps }: Props) {
  const { rackets } = useLogbook();
  const today = useToday();
  const [questions, setQuestions] = useState(initialLog.missingOptions);
  const [answers, setAnswers] = useState<CsvAnswers>({});
  const [completeLog, setCompleteLog] = useState(questions.length === 0 ? initialLog : null);

  function applyAnswers(nextAnswers: CsvAnswers) {
    const parsedLog = parseLogCsv(text, { today, knownRackets: rackets, ...nextAnswers });
    setAnswers(nextAnswers);
    setQuestions([...new Set([...questions, ...parsedLog.missingOptions])]);
    if (parsedLog.missingOptions.length === 0) setCompleteLog(parsedLog);
  }

  if (!completeLog)
    return (
      <CsvQuestions
        key={questions.length}
        questions={questions}
        initialAnswers={answers}
        onSubmit={applyAnswers}
      />
    );
  return (
    <CsvPreview
      parsedLog={completeLog}
      onChangeAnswers={questions.length > 0 ? () => setCompleteLog(null) : undefined}
      {...previewProps}
    />
  );
}
