/** A labelled button inside a message, such as Retry in a banner. */
export interface Action {
  label: string;
  onPress: () => void;
}
