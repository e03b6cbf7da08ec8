module.exports = { plugins: ['expo-iap'] };
