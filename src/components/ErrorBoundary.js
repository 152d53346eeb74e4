import {Component} from 'react';

/** Shows `renderFallback(error, retry)` after a child throws while rendering. */
export class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    const {error} = this.state;
    const retry = () => this.setState({error: null});
    return error
      ? this.props.renderFallback(error, retry)
      : this.props.children;
  }
}
