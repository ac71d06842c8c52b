import type { CsvOptions } from '../../../hooks/useCsvImport';
import type {
  CsvPreview,
  DateOrder,
  DecimalMark,
  ReviewReason,
} from '../../../services/api/generated/endpoints.schemas';
import { AppText, Card, PillGroup, type Option } from '../../shared';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'day_first', label: '3 April' },
  { value: 'month_first', label: '4 March' },
];
const DECIMAL_MARK_OPTIONS: Option<DecimalMark>[] = [
  { value: 'comma', label: '1.250,50' },
  { value: 'point', label: '1,250.50' },
];

interface CsvFormatQuestionsProps {
  preview: CsvPreview;
  options: CsvOptions;
  onChange: (changes: Partial<CsvOptions>) => void;
}

interface QuestionProps<Value extends string> {
  question: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function hasReason({ rows }: CsvPreview, reason: ReviewReason): boolean {
  return rows.some(row => row.issues.some(issue => issue.reason === reason));
}

export function hasOpenQuestion(preview: CsvPreview): boolean {
  return hasReason(preview, 'ambiguous_date') || hasReason(preview, 'ambiguous_amount');
}

function Question<Value extends string>({ question, ...choiceProps }: QuestionProps<Value>) {
  return (
    <Card>
      <AppText variant="bodyStrong">{question}</AppText>
      <PillGroup accessibilityLabel={question} wraps {...choiceProps} />
    </Card>
  );
}

/** Asks how the file writes dates and amounts, if a cell can be read in two ways. */
export function CsvFormatQuestions({ preview, options, onChange }: CsvFormatQuestionsProps) {
  return (
    <>
      {(!!options.dateOrder || hasReason(preview, 'ambiguous_date')) && (
        <Question
          question="In this file, which day is 03/04?"
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
      {(!!options.decimalMark || hasReason(preview, 'ambiguous_amount')) && (
        <Question
          question="How does this file write amounts?"
          options={DECIMAL_MARK_OPTIONS}
          value={options.decimalMark}
          onChange={decimalMark => onChange({ decimalMark })}
        />
      )}
    </>
  );
}
