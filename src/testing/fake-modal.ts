import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';

/** Adds the `onDismiss` event, which the preset's mock lacks. As on iOS, it follows the render that hides the modal. */
export default class FakeModal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) void Promise.resolve().then(() => this.props.onDismiss?.());
  }
}
