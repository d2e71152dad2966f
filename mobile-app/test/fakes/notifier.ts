/** Records what would have been shown. Like the real one, it shows nothing once refused. */
export function createFakeNotifier() {
  return {
    hasPermission: true,
    timesAsked: 0,
    shown: [],
    async requestPermission() {
      this.timesAsked += 1;
      return this.hasPermission;
    },
    async isAllowed() {
      return this.hasPermission;
    },
    async notify(alert) {
      if (this.hasPermission) this.shown.push(alert);
    },
  };
}
