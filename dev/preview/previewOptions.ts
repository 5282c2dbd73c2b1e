import type {BillingOutcome} from '../fakes/fakeBilling';
import type {NetworkCondition} from '../fakes/fakeNetwork';
import type {ControllableServices} from '../fakes/fakeServices';

/** Applied on each page load, before the app's first render. */
export interface PreviewOptions {
  /** Fixes the app's clock. Timers and animations keep running. */
  now?: string;
  network?: NetworkCondition;
  billing?: BillingOutcome;
  isPro?: boolean;
  /** `false` lets the app fill a wide window, as on a tablet. */
  isFrameAllowed?: boolean;
  isSampleLabelHidden?: boolean;
}

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    previewOptions?: PreviewOptions;
    /** The services of the running app, for a test to drive and inspect. */
    previewServices: ControllableServices;
  }
}
