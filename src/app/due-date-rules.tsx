export { DueDateRulesScreen as default } from '../screens/due-date-rules/due-date-rules-screen';
