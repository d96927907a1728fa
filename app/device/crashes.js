import { captureException, init, setUser } from "@sentry/react-native";
import { scrubReport } from "../utils/scrubReport";

export function startCrashReports(dsn) {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold addresses, and native crashes would carry them past `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      beforeSend: scrubReport,
    });
  }
  return {
    identify: (id) => setUser(id ? { id } : null),
    report(error) {
      console.error(error);
      captureException(error);
    },
  };
}
