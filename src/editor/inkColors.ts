export const INK_COLORS = {
  pen: [
    { name: 'Black', color: '#000000' },
    { name: 'Blue', color: '#1d4ed8' },
    { name: 'Red', color: '#d92d20' },
    { name: 'Green', color: '#15803d' },
    { name: 'Orange', color: '#ea7a0c' },
    { name: 'Purple', color: '#7e34c9' },
    { name: 'Brown', color: '#7a4a21' },
    { name: 'Grey', color: '#6b7280' },
  ],
  marker: [
    { name: 'Yellow', color: '#ffd60a' },
    { name: 'Green', color: '#4cd964' },
    { name: 'Pink', color: '#ff5fa2' },
    { name: 'Blue', color: '#38b6ff' },
    { name: 'Orange', color: '#ff9500' },
    { name: 'Purple', color: '#b07cff' },
    { name: 'Red', color: '#ff453a' },
    { name: 'Grey', color: '#9aa3ad' },
  ],
};
