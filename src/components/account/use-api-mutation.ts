import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

import { ApiError } from '@/services/api/api-error'
import { hasErrorKind } from '@/services/api/error-kind'
import { useServices } from '@/services/services-context'

interface ApiMutationOptions<Input, Result> {
  /** `signal` aborts on cancelRequest, and when the component unmounts. */
  callApi(input: Input, signal: AbortSignal): Promise<Result>
  /** The mutation stays pending until a returned promise resolves. */
  onSuccess(result: Result, input: Input): unknown
  onError?(error: Error): void
  /** Set for a request that is not idempotent. */
  retry?: false
}

export interface ApiMutation<Input = void> {
  isPending: boolean
  /** The last run's error. A cancellation is not an error. */
  error: Error | null
  /** Does nothing while an earlier run is pending, so a double tap runs once. */
  sendRequest(input: Input): void
  cancelRequest(): void
  clearError(): void
}

/** Runs one request at a time. An error other than ApiError is also reported. */
export function useApiMutation<Result, Input = void>({
  callApi,
  onSuccess,
  onError,
  ...options
}: ApiMutationOptions<Input, Result>): ApiMutation<Input> {
  const { crashReporter } = useServices()
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  const { mutate, reset, isPending, error } = useMutation({
    ...options,
    mutationFn: (request: { input: Input; signal: AbortSignal }) =>
      callApi(request.input, request.signal),
    onSuccess: (result, { input }) => onSuccess(result, input),
    onError: failure => {
      if (!(failure instanceof ApiError)) crashReporter.reportError(failure)
      if (!hasErrorKind(failure, 'cancelled')) onError?.(failure)
    },
    onSettled: () => {
      controllerRef.current = null
    }
  })

  return {
    isPending,
    error: hasErrorKind(error, 'cancelled') ? null : error,
    sendRequest: input => {
      if (controllerRef.current) return
      controllerRef.current = new AbortController()
      mutate({ input, signal: controllerRef.current.signal })
    },
    cancelRequest: () => controllerRef.current?.abort(),
    clearError: () => {
      if (error) reset()
    }
  }
}
