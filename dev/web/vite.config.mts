import { defineConfig, type ProxyOptions } from 'vite'

import { createReactNativePlugin } from './reactNativePlugin.mts'

// Libraries ship their browser code under .web extensions. src/ has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']

const apiProxy: ProxyOptions = {
  target: process.env.API_URL,
  rewrite: (path) => path.replace(/^\/api/, ''),
  ws: true,
  configure(proxy) {
    proxy.on('proxyReqWs', (request) => {
      const protocols = String(request.getHeader('sec-websocket-protocol')).split(', ')
      const [protocol, token, apiVersion = ''] = protocols
      request.removeHeader('sec-websocket-protocol')
      request.setHeader('authorization', `Bearer ${token}`)
      request.setHeader('denlight-api-version', apiVersion)
      // The browser closes the socket unless the response accepts one of its subprotocols.
      request.prependListener('upgrade', (response) => {
        response.headers['sec-websocket-protocol'] = protocol
      })
    })
  },
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  plugins: [createReactNativePlugin()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { plugins: [createReactNativePlugin()], resolve: { extensions } },
  },
  build: { minify: false, reportCompressedSize: false },
  // Otherwise the server compresses the 7 MB bundle again for each browser context.
  preview: { headers: { 'Content-Encoding': 'identity' } },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api/': apiProxy,
      '/issuer/': {
        target: process.env.ISSUER_URL,
        rewrite: (path) => path.replace(/^\/issuer/, ''),
      },
    },
  },
}))
