// `require` defers loading in Metro, Jest and Node alike, where Jest cannot run `import()`.
module.exports = () => require('./placeList.json');
