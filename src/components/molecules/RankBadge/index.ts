export * from './RankBadge';
