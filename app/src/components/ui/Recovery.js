import { Component } from 'react';
import { Platform } from 'react-native';
import { ErrorState } from '../common';

/** Offers a way on, instead of a blank page, when a screen fails or its code cannot be fetched. */
export class Recovery extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  retry = () => (Platform.OS === 'web' ? window.location.reload() : this.setState({ error: null }));

  render() {
    const { error } = this.state;
    return error ? <ErrorState error={error} onRetry={this.retry} /> : this.props.children;
  }
}
