export { NotificationDiagnosticsScreen as default } from '../screens/notifications/notification-diagnostics-screen';
