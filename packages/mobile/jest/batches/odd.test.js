require('./registerBatch')(1);
