// Metro compiles stylesheets, and Jest has no use for them.
module.exports = {}
