import type {
  Notifications,
  PageLayout,
  PdfPrinter,
  Reminder,
  SharedFile,
  Sharing,
} from "@/services/types";

interface FakePdfPrinter extends PdfPrinter {
  printJobs: { html: string; layout: PageLayout; uri: string }[];
}

export function createFakePdfPrinter(): FakePdfPrinter {
  const printJobs: FakePdfPrinter["printJobs"] = [];
  return {
    printJobs,
    async printToFile(html, layout) {
      const uri = `file:///cache/print/${printJobs.length}.pdf`;
      printJobs.push({ html, layout, uri });
      return uri;
    },
  };
}

export function createFakeSharing(): Sharing & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (file) => void sharedFiles.push(file),
  };
}

interface FakeNotifications extends Notifications {
  isPermissionGranted: boolean;
  reminders: Reminder[];
  tapNotification(url: string): void;
}

export function createFakeNotifications() {
  const listeners = new Set<(url: string) => void>();
  const notifications: FakeNotifications = {
    isPermissionGranted: true,
    reminders: [],
    tapNotification: (url) => listeners.forEach((onTap) => onTap(url)),
    requestPermission: async () => notifications.isPermissionGranted,
    async replaceReminders(reminders) {
      notifications.reminders = reminders;
    },
    subscribeToTaps(onTap) {
      listeners.add(onTap);
      return () => void listeners.delete(onTap);
    },
  };
  return notifications;
}
