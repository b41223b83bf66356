/** Stand-ins for the device capabilities that a browser lacks. They override `deviceServices`. */
export const browserServices = {};
