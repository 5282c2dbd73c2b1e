export * from './BrandSurface';
