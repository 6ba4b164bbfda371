module.exports = () => Promise.all(globalThis.standIns.map(({ stop }) => stop()));
