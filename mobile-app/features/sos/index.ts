export { contactsSlice } from './contacts-slice';
export { restoreContacts } from './services/contact-service';
