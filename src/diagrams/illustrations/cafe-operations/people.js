export const SKIN_COLORS = ['#e8b48c', '#9c6644', '#f3cfae', '#c68a5e'];
export const HAIR_COLORS = ['#5a3520', '#2b1c16', '#c58b3f', '#8a4326'];
export const GUEST_SHIRT_COLORS = ['#5f9db8', '#d9a441', '#b5655a', '#8b7fb0', '#8a9a9e'];
