// Outlining moves a callback out of its worklet, and calling it on the UI thread then crashes.
const reactCompiler = { environment: { enableFunctionOutlining: false } }

module.exports = api => {
  api.cache(true)
  return {
    presets: [['babel-preset-expo', { 'react-compiler': reactCompiler }]],
    // Drizzle's generated migration index imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]]
  }
}
