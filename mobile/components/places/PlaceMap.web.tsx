export { RadiusDrawing as PlaceMap } from './RadiusDrawing';
