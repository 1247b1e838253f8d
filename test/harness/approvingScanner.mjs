export default () => ({scan: async () => ({verdict: 'approve'})});
