export function createFakeMessaging() {
  return {
    hasSms: true,
    composed: [],
    shared: [],
    dialled: [],
    async canSendSms() {
      return this.hasSms;
    },
    async openSmsComposer(phones, text) {
      this.composed.push({ phones, text });
    },
    async openShareSheet(text) {
      this.shared.push(text);
    },
    async openDialler(phone) {
      this.dialled.push(phone);
    },
  };
}
