export { SnapshotsScreen as default } from '../screens/snapshots/snapshots-screen';
