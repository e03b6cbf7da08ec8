module.exports = { plugins: ['./modules/cloud-kit/app.plugin.js'] };
