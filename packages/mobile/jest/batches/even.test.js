require('./registerBatch')(0);
