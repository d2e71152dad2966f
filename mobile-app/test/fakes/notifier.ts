/** Records what would have been shown. Like the real one, it shows nothing once refused. */
export function createFakeNotifier() {
  return {
    isAllowed: true,
    timesAsked: 0,
    shown: [],
    async requestPermission() {
      this.timesAsked += 1;
      return this.isAllowed;
    },
    async notify(alert) {
      if (this.isAllowed) this.shown.push(alert);
    },
  };
}
