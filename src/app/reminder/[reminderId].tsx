export { EditReminderScreen as default } from '../../screens/reminder-form/edit-reminder-screen';
