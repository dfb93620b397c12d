export interface GameProps {
  level: number;
  seed: number;
  /** `score` is 0-100. */
  onFinish: (score: number) => void;
}
