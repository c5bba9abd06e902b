export { NewReminderScreen as default } from '../../screens/reminder-form/new-reminder-screen';
