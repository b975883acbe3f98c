// A closed port on this machine, so that no test reaches a server by accident.
export default { SERVER_URL: 'https://127.0.0.1:9' };
