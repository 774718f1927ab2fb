export { MyTasksScreen as default } from '@/src/components/tasks/MyTasksScreen';
