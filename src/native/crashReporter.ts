import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '@interfaces/services';
import {scrubCrashEvent} from './scrubCrashEvent';

/** With an empty `dsn`, Sentry is not initialised and errors are discarded. */
export function createCrashReporter(dsn: string): CrashReporter {
  if (!dsn) {
    return {reportError: () => {}};
  }

  // Tracing and replay are off while their sample rates are unset; a rate of 0 would install them.
  Sentry.init({
    dsn,
    // CrashReporting.m and CrashReporting.kt start the native SDKs with their own `beforeSend`.
    autoInitializeNativeSdk: false,
    beforeSend: scrubCrashEvent,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({onunhandledrejection: false}),
    ],
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {reportError: error => Sentry.captureException(error)};
}
