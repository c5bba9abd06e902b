export { MessageTemplateScreen as default } from '../screens/document-requests/message-template-screen';
