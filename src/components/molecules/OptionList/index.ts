export * from './OptionList';
