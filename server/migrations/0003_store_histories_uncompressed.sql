-- Compressing these arrays takes about six times as long as writing them, to save a third.
ALTER TABLE price_histories
    ALTER dates SET STORAGE EXTERNAL,
    ALTER closes SET STORAGE EXTERNAL,
    ALTER adj_closes SET STORAGE EXTERNAL;
