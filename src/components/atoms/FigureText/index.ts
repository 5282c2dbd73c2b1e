export * from './FigureText';
