module.exports = "Drawing";
