export { TaskDetailScreen as default } from '../../../screens/task-detail/task-detail-screen';
