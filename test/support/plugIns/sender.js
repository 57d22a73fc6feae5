/** An owner's PushSender that prints what it would send. */
export default () => ({
  async register() {},
  async send(userId, title, body, data, token) {
    if (token) console.log(JSON.stringify({ pushed: data.type }));
  },
});
