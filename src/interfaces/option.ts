/** One of several exclusive choices. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
}
