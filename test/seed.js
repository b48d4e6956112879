import fc from 'fast-check';

// One seed for every property test, so that a failure here fails everywhere.
fc.configureGlobal({ seed: 20270107 });
