export type PromptProps = Readonly<{ isVisible: boolean; onHidden: () => void }>;
