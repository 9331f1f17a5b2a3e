// The package has no type declarations.
declare module 'wink-naive-bayes-text-classifier' {
  interface Classifier {
    defineConfig(config: { considerOnlyPresence: boolean; smoothingFactor: number }): void;
    definePrepTasks(tasks: ((text: string) => string[])[]): void;
    learn(text: string, label: string): void;
    consolidate(): void;
    computeOdds(text: string): [label: string, logOdds: number][];
  }

  export default function createClassifier(): Classifier;
}
