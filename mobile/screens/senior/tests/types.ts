export interface TestProps {
  form: string;
  /** The answers so far. An empty string stands for "I don't know". */
  answers: string[];
  onAnswersChange: (answers: string[]) => void;
  onFinish: (answers: string[]) => void;
}
