export * from './ModalSheet';
