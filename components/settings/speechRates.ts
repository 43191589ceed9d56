import { lowest } from "@/advice/lists";

export const SPEECH_RATES = [
  { name: "slowest", rate: 0.5 },
  { name: "slow", rate: 0.75 },
  { name: "normal", rate: 1 },
  { name: "fast", rate: 1.25 },
  { name: "fastest", rate: 1.5 },
] as const;

type SpeechRate = (typeof SPEECH_RATES)[number];

export function nearestRate(stored: number): SpeechRate {
  return lowest<SpeechRate>([...SPEECH_RATES], ({ rate }) => Math.abs(rate - stored));
}
