const merge = require('deepmerge');

// Each file holds what one feature needs of the two platforms.
module.exports = merge.all([
  require('./config/base'),
  require('./config/brand'),
  require('./config/privacy'),
  require('./config/purpose-strings'),
  require('./config/reminders'),
  require('./config/unused-permissions'),
  require('./config/lock'),
  require('./config/backup'),
  require('./config/contacts'),
  require('./config/studio'),
  require('./config/billing'),
  require('./config/cloud'),
  require('./config/widgets'),
]);
