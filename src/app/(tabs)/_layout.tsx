export { TabsLayout as default } from '@/features/shell/presentation/tabs-layout';
