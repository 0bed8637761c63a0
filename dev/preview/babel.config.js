module.exports = require('@whiskerhood/mobile/babel.config')
